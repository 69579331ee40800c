export type PhotoSource = 'camera' | 'library';
