export const patientFamily = {
  family: {forWhom: 'For whom?', someoneElse: 'Someone else', forget: 'Forget {{name}} on this device'},
};
