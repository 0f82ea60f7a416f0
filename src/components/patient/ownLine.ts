import {Platform, type TextStyle} from 'react-native';

const onWeb = Platform.OS === 'web';

/** Put `LINE_BREAK` before a nested Text of this style: it takes a line of its own, yet the sentence stays one text. */
export const OWN_LINE = (onWeb ? {display: 'inline-block', width: '100%'} : {}) as TextStyle;
export const LINE_BREAK = onWeb ? ' ' : '\n';
