@font-face {
  font-family: Figtree-Regular;
  src: url("../../assets/fonts/Figtree-Regular.ttf");
}
@font-face {
  font-family: Figtree-Medium;
  src: url("../../assets/fonts/Figtree-Medium.ttf");
}
@font-face {
  font-family: Figtree-SemiBold;
  src: url("../../assets/fonts/Figtree-SemiBold.ttf");
}
@font-face {
  font-family: Figtree-Bold;
  src: url("../../assets/fonts/Figtree-Bold.ttf");
}
@font-face {
  font-family: Figtree-ExtraBold;
  src: url("../../assets/fonts/Figtree-ExtraBold.ttf");
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}
