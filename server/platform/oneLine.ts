/** Users' text, safe to print in a terminal. */
export const oneLine = (text: string) => text.replace(/\p{Cc}+/gu, ' ');
