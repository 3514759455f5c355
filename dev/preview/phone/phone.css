@import "../fonts.css";

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#app {
  display: flex;
}
* {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this probe element. */
body > div[style*="safe-area-inset"] {
  padding: 44px 0 20px !important;
}

#status-bar {
  position: fixed;
  inset: 0 0 auto;
  z-index: 10000;
  display: flex;
  justify-content: space-between;
  padding: 16px 26px 0 28px;
  font: 15px/20px Figtree-SemiBold;
  font-variant-numeric: tabular-nums;
  pointer-events: none;
}
#status-bar::after {
  content: "\F08BE\F0079";
  font: 16px/20px MaterialDesignIcons;
  letter-spacing: 4px;
}
#status-bar.offline::after {
  content: "\F001D\F0079";
}
