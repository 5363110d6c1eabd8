.preview {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    min-height: 100dvh;
    padding: 12px;
    background: light-dark(#e4e2d6, #080c09);
    color: var(--text);
    color-scheme: light;

    &[data-dark='true'] {
        color-scheme: dark;
    }
}

.phone {
    box-sizing: content-box;
    flex: none;
    width: 390px;
    /* In a low window the phone gets shorter, so that its tabs stay in sight. */
    height: min(844px, 100dvh - 40px);
    overflow: hidden;
    border: 8px solid light-dark(#17211a, #39463d);
    border-radius: 48px;
    background: var(--background);

    iframe {
        display: block;
        width: 100%;
        height: 100%;
        border: 0;
    }
}

.panel {
    display: grid;
    align-content: start;
    gap: 16px;
    width: 420px;
    height: min(844px, 100dvh - 40px);
    overflow-y: auto;
    font-size: 14px;
    line-height: 19px;

    header {
        display: flex;
        align-items: center;
        gap: 10px;
    }

    img {
        width: 32px;
    }

    h1 {
        flex: 1;
        margin: 0;
        font: 20px Figtree-Bold;
    }

    h2 {
        margin: 0;
        font: 15px/20px Figtree-Bold;
    }

    p {
        margin: 0;
        color: var(--muted);
    }

    strong {
        color: var(--text);
        font-family: Figtree-SemiBold;
    }

    li {
        display: flex;
        align-items: center;
        justify-content: space-between;
        gap: 12px;
        padding: 8px 14px;
        color: var(--muted);

        & + li {
            border-top: 1px solid var(--divider);
        }
    }

    button {
        white-space: nowrap;
    }

    [role='alert'] {
        position: sticky;
        top: 0;
        padding: 10px 14px;
        border-radius: 12px;
        background: var(--error-tint);
        color: var(--error);
        overflow-wrap: anywhere;
    }
}

.card {
    margin: 8px 0 0;
    padding: 0;
    border: 1px solid var(--divider);
    border-radius: 16px;
    background: var(--surface);
}

.codes {
    display: grid;
    flex: none;
    justify-items: end;
    font-size: 12px;

    > * {
        font-size: 15px;
    }
}

.copyable {
    border-radius: 4px;
    color: var(--primary);
    font-family: Figtree-SemiBold;
    font-variant-numeric: tabular-nums;
    user-select: all;

    &:hover {
        text-decoration: underline;
    }

    &[data-copied='true'] {
        background: var(--primary);
        color: var(--surface);
    }
}

.switches {
    display: grid;
    grid-auto-flow: column;
    grid-template: repeat(4, 30px) / auto auto;
    padding: 8px 14px;

    label {
        display: flex;
        align-items: center;
        gap: 8px;
        cursor: pointer;
    }

    input {
        flex: none;
        width: 32px;
        height: 20px;
        margin: 0;
        border-radius: 10px;
        appearance: none;
        background: radial-gradient(circle, var(--surface) 7px, transparent 8px) left / 20px no-repeat var(--outline);
        cursor: inherit;
        transition: background 0.15s;

        &:checked {
            background-color: var(--primary);
            background-position: right;
        }
    }
}

@media (width < 800px) {
    .preview {
        display: block;
        padding: 0;
    }

    .phone {
        width: 100%;
        height: 100dvh;
        border: 0;
        border-radius: 0;
    }

    .panel {
        width: 100%;
        height: auto;
        padding: 16px;
    }
}
