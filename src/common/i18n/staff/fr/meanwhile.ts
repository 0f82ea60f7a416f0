export const meanwhile = {
  problems: {
    changed_meanwhile: 'Quelqu’un d’autre vient de modifier ceci, rien n’a donc été fait. Vérifiez l’état actuel.',
  },
};
