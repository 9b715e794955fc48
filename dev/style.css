@font-face {
    font-family: HindVadodara-Medium;
    src: url('../res/fonts/HindVadodara-Medium.ttf');
}
@font-face {
    font-family: HindVadodara-Regular;
    src: url('../res/fonts/HindVadodara-Regular.ttf');
}
@font-face {
    font-family: HindVadodara-SemiBold;
    src: url('../res/fonts/HindVadodara-SemiBold.ttf');
}
@font-face {
    font-family: Spectral-Italic;
    src: url('../res/fonts/Spectral-Italic.ttf');
}
@font-face {
    font-family: Spectral-Medium;
    src: url('../res/fonts/Spectral-Medium.ttf');
}
@font-face {
    font-family: Spectral-Regular;
    src: url('../res/fonts/Spectral-Regular.ttf');
}
@font-face {
    font-family: MaterialDesignIcons;
    src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
    margin: 0;
    background: #020609;
    color: #eef2f4;
    color-scheme: dark;
    font: 14px HindVadodara-Regular;
}
main {
    position: relative;
    display: flex;
    height: 100dvh;
    overflow: hidden;
}
main * {
    scrollbar-width: none;
}

.desk {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 36px;
    height: 100vh;
}
.desk main {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 32px);
    border: 6px solid #1b2730;
    border-radius: 36px;
}

aside {
    width: 340px;
    max-height: 100vh;
    overflow: auto;
}
fieldset {
    margin: 0 0 10px;
    border: 1px solid #a3b6c433;
    border-radius: 12px;
}
legend {
    padding: 0 6px;
    color: #f0c27f;
}
.row {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 12px;
}
:is(aside, .lock) :is(button, select) {
    padding: 5px 10px;
    border: 0;
    border-radius: 8px;
    background: #16303f;
    color: inherit;
    font: inherit;
    cursor: pointer;
}
input {
    accent-color: #f0c27f;
}

.lock {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    padding: 80px 20px 40px;
    background: linear-gradient(#0d1d33, #020609);
    text-align: center;
}
.lock time {
    font-size: 72px;
}
.now-playing {
    display: grid;
    gap: 12px;
    padding: 14px;
    border-radius: 20px;
    background: #ffffff1a;
}
.now-playing .row {
    justify-content: center;
}
.now-playing .summary {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 0;
    background: none;
    text-align: left;
}
