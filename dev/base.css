@font-face {
    font-family: Figtree-Regular;
    src: url('../assets/fonts/Figtree-Regular.ttf');
}

@font-face {
    font-family: Figtree-Medium;
    src: url('../assets/fonts/Figtree-Medium.ttf');
}

@font-face {
    font-family: Figtree-SemiBold;
    src: url('../assets/fonts/Figtree-SemiBold.ttf');
}

@font-face {
    font-family: Figtree-Bold;
    src: url('../assets/fonts/Figtree-Bold.ttf');
}

@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

:root {
    --background: light-dark(#f5f3ec, #101612);
    --surface: light-dark(#ffffff, #1a231d);
    --text: light-dark(#17211a, #edf1ea);
    --muted: light-dark(#59655c, #a3b0a5);
    --divider: light-dark(#e3e0d5, #2b372e);
    --outline: light-dark(#868f87, #6f7d72);
    --primary: light-dark(#1e5b3a, #86d3a2);
    --tint: light-dark(#e2efe5, #203a2a);
    --error: light-dark(#ae2a1e, #ffa89c);
    --error-tint: light-dark(#fbe6e2, #43201b);
}

* {
    box-sizing: border-box;
}

body {
    margin: 0;
    color: var(--text);
    font-family: Figtree-Regular, sans-serif;
    font-synthesis: none;
    -webkit-font-smoothing: antialiased;
}

.plain-button,
.tinted-button {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active,
    &:disabled {
        opacity: 0.6;
    }
}

.tinted-button {
    padding: 8px 12px;
    border-radius: 12px;
    background: var(--tint);
    color: var(--primary);
    font-family: Figtree-SemiBold, sans-serif;
}
