:root {
    --status-bar-height: 44px;
    --home-bar-height: 24px;
    --bar-height: 56px;
}

/* In a browser, react-native-safe-area-context takes the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset-top'] {
    padding-top: var(--status-bar-height) !important;
    padding-bottom: var(--home-bar-height) !important;
}

.layer,
.screen {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;

    /* Unlike `display: none`, this keeps a covered screen's sizes and scroll positions. */
    &[inert] {
        visibility: hidden;
    }
}

.screens,
.screen > main {
    position: relative;
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    isolation: isolate;
}

.status-bar {
    position: absolute;
    inset: 0 0 auto;
    display: flex;
    align-items: center;
    gap: 4px;
    height: var(--status-bar-height);
    padding: 8px 27px 0 28px;
    font: 15px Figtree-SemiBold;
    pointer-events: none;

    &::before {
        content: '9:41';
        flex: 1;
    }

    &[data-style='light'] {
        color: #ffffff;
    }

    &[data-style='dark'] {
        color: #17211a;
    }
}

.top-bar {
    display: flex;
    flex: none;
    align-items: center;
    height: calc(var(--status-bar-height) + var(--bar-height));
    padding: var(--status-bar-height) 16px 0;

    h1 {
        margin: 0;
        overflow: hidden;
        font: 20px/28px Figtree-Bold;
        text-overflow: ellipsis;
        white-space: nowrap;
    }

    .back-button {
        margin: 0 2px 0 -12px;
        padding: 12px;
        font-size: 24px;
    }

    .right-button {
        flex: none;
        height: 48px;
        margin: 0 -12px 0 auto;
        padding: 0 12px;
        color: var(--primary);
        font: 16px Figtree-SemiBold;
    }
}

.tabs {
    display: flex;
    height: calc(var(--bar-height) + var(--home-bar-height));
    padding-bottom: var(--home-bar-height);
    border-top: 1px solid var(--divider);
    background: var(--surface);

    .tab {
        position: relative;
        flex: 1;
        padding-top: 10px;
        font: 12px/16px Figtree-SemiBold;
    }
}

.tab-icon {
    display: block;
    width: 26px;
    height: 26px;
    margin: 0 auto 3px;
    background: currentColor;
    mask-size: contain;
}

.tab-badge {
    position: absolute;
    top: 5px;
    left: calc(50% + 4px);
    min-width: 18px;
    padding: 0 5px;
    border-radius: 9px;
    background: #c8372a;
    color: #ffffff;
    font: 11px/18px Figtree-Bold;
}
