import type { PhotoFeatures } from '@/core/photo/matcher';
import { Library, openMatcher } from '../library';
import { serve } from '../pool';

let library: Library;

const jobs = {
  open: async (version: number) => void (library = new Library(await openMatcher(version))),
  describe: (file: string) => library.describe(file),
  add: async ([name, features]: [string, PhotoFeatures]) => library.add(name, features),
  search: ([file, turn]: [string, number]) => library.search(file, turn),
};
export type EvaluateJobs = typeof jobs;

serve(jobs);
