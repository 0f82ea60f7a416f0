import type {ComponentType} from 'react';
import type {PatientRoutes, PatientScreenProps} from '../../common/routes';

/** All but the first page's screens are `lazy`, to keep that page small. */
// prettier-ignore
export const PATIENT_SCREENS: {[Name in keyof PatientRoutes]?: ComponentType<PatientScreenProps<Name>>} = {
};
