import { Platform } from 'react-native';

/** React Native maps `tab` to no iOS trait, so VoiceOver would not announce it as a control. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
