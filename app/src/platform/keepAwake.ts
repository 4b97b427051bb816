// A phone that locks its screen suspends the app, and its upload with it.
export { useKeepAwake } from 'expo-keep-awake';
