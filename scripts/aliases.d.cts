declare const aliases: {find: string; replacement: string}[];
export = aliases;
