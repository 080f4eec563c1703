import { z } from 'zod';

export const JOBS_SCHEMA = z.array(
  z.object({
    /** One PDF, or images that each become a page. */
    inputPaths: z.tuple([z.string()], z.string()),
    /** What the user would type when asked. */
    password: z.string().nullable().default(null),
    outputPath: z.string(),
    /** `operation` names a file of `steps/`, and the other fields are its parameters. */
    steps: z.array(z.looseObject({ operation: z.string().regex(/^[\w-]+$/) })).default([]),
  }),
);

export type Job = z.infer<typeof JOBS_SCHEMA>[number];
