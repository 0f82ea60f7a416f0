export {};

declare module '../../adapters/database/tables' {
  interface Tables {
    queues: {id: string; practiceId: string; name: string; avgMinutes: number; open: boolean; sortIndex: number};
  }
}
