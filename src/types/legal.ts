import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

export interface LegalDocument {
  headline: string;
  highlights: { icon: MaterialDesignIconsIconName; text: string }[];
  sections: { title: string; paragraphs: string[] }[];
}
