import phone from '../../../../phone.json';

export const serverUrl: string = phone.serverUrl.replace(/\/$/, '');
