export const meanwhile = {
  problems: {changed_meanwhile: 'Somebody else has just changed this, so nothing was done. Check how it is now.'},
};
