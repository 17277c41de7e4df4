@font-face {
  font-family: Roboto;
  font-weight: 400;
  src: url('@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 500;
  src: url('@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 600;
  src: url('@expo-google-fonts/roboto/600SemiBold/Roboto_600SemiBold.ttf');
}
@font-face {
  font-family: Roboto;
  font-weight: 700;
  src: url('@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf');
}
@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}
