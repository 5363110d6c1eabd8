:root {
    background: var(--background);
    user-select: none;
}

* {
    scrollbar-width: none;
}

#phone {
    position: fixed;
    inset: 0;
    overflow: hidden;
}

.glyph {
    display: block;
    font-family: MaterialDesignIcons;
    line-height: 1;
}

.sheet {
    width: calc(100% - 24px);
    max-width: none;
    margin-bottom: 24px;
    padding: 20px;
    border: 1px solid var(--divider);
    border-radius: 24px;
    background: var(--surface);
    color: var(--text);
    line-height: 22px;

    &[role='alertdialog'] {
        width: calc(100% - 56px);
        margin: auto;
    }

    &::backdrop {
        background: rgb(0 0 0 / 50%);
    }

    form {
        display: grid;
        gap: 12px;
    }

    h2 {
        margin: 0;
        font: 20px/26px Figtree-Bold;
    }

    p {
        margin: 0;
        color: var(--muted);
    }

    blockquote {
        margin: 0;
        padding: 12px 16px;
        border-radius: 12px;
        background: var(--background);
        overflow-wrap: anywhere;
        white-space: pre-wrap;
        user-select: text;
    }

    input {
        height: 52px;
        padding: 0 16px;
        border: 1px solid var(--outline);
        border-radius: 12px;
        background: none;
        color: inherit;
        font: inherit;
    }
}

.sheet-buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-top: 4px;

    button {
        flex: 1 1 auto;
        min-height: 48px;
    }

    .destructive {
        background: var(--error-tint);
        color: var(--error);
    }
}

.toast {
    position: absolute;
    top: 48px;
    left: 8px;
    display: flex;
    gap: 12px;
    width: calc(100% - 16px);
    padding: 12px;
    border: 1px solid var(--divider);
    border-radius: 20px;
    background: var(--surface);
    box-shadow: 0 6px 24px rgb(0 0 0 / 25%);
    font-size: 14px;
    line-height: 19px;
    text-align: left;

    img {
        width: 38px;
        height: 38px;
    }

    strong {
        display: block;
        font-family: Figtree-Bold;
    }
}

.pull {
    position: relative;
    display: flex;
    flex: 1 1 auto;
    flex-direction: column;
    min-height: 0;
    overflow: hidden;
}

.pull-spinner {
    position: absolute;
    left: 50%;
    padding: 8px;
    border-radius: 50%;
    background: var(--surface);
    box-shadow: 0 1px 6px rgb(0 0 0 / 30%);
    color: var(--primary);
    font-size: 24px;
    translate: -50% -125%;

    &[aria-busy='true'] {
        animation: spin 0.8s linear infinite;
    }
}

@keyframes spin {
    to {
        rotate: 1turn;
    }
}

.web-page {
    display: grid;
    flex: 1 1 0;
    align-content: start;
    gap: 12px;
    padding: 20px;
    overflow-y: auto;
    background: var(--surface);
    line-height: 22px;

    h2 {
        margin: 0;
        font: 26px/32px Figtree-Bold;
    }

    p {
        margin: 0;
        color: var(--muted);
    }

    button {
        justify-self: start;
        min-height: 44px;
        color: var(--primary);
        text-decoration: underline;
    }
}

.web-page-picture {
    height: 150px;
    border-radius: 12px;
    background:
        radial-gradient(circle at 78% 30%, #e3a72f 22px, transparent 23px),
        radial-gradient(90% 60% at 30% 110%, #2f8653 99%, transparent 100%) var(--tint);
}

.web-page-lines {
    height: 76px;
    background: repeating-linear-gradient(var(--divider) 0 10px, transparent 10px 22px);
}

/* A phone draws no ring round a focused field. The app's own frame shows the focus. */
main input,
main textarea {
    outline: none;
}
