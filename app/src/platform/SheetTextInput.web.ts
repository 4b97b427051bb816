export { TextInput as SheetTextInput } from 'react-native';
