export const meanwhile = {
  problems: {
    changed_meanwhile:
      'Jemand anderes hat das gerade geändert, deshalb wurde nichts ausgeführt. Prüfen Sie den aktuellen Stand.',
  },
};
