export const meanwhile = {
  problems: {
    changed_meanwhile:
      'Qualcun altro lo ha appena modificato, quindi non è stato fatto nulla. Controlli lo stato attuale.',
  },
};
