import * as z from 'zod/mini';

export const PublicQueue = z.object({id: z.string(), name: z.string(), open: z.boolean(), length: z.number()});
export type PublicQueue = z.infer<typeof PublicQueue>;
