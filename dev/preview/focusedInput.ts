import { TextInput } from 'react-native';

// The bottom sheet's text fields ask for this, which react-native-web has only under its old name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
