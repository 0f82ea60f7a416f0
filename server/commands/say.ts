// A closed pipe or a full disk costs the lines, not the server, the backup or the new key.
process.stdout.on('error', () => {});

export const say = (line: string): void => void process.stdout.write(`${line}\n`);
