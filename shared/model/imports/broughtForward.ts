/** What an opening balance is called, on screen and on paper. */
export const BROUGHT_FORWARD = 'Brought forward';
