import { openGraphs } from '@/core/photo/v2/graphs';
import { observe } from '@/core/photo/v2/observe';
import { INPUT_EDGE } from '@/core/photo/v2/sizes';
import { QUERY_VIEWS, SAVED_VIEWS, type ViewPlan } from '@/core/photo/v2/views';
import { loadPhoto } from '../photos';
import { serve } from '../pool';
import { openGraph } from '../runtime';

const graphs = openGraphs(openGraph);
const observeFile = async (file: string, plan: ViewPlan) =>
  observe(await graphs, await loadPhoto(file, INPUT_EDGE), plan);

const jobs = {
  async observeItem([saved, ...queries]: string[]) {
    const observed = { saved: await observeFile(saved, SAVED_VIEWS) };
    return { ...observed, queries: await Promise.all(queries.map((file) => observeFile(file, QUERY_VIEWS))) };
  },
};
export type FitJobs = typeof jobs;

serve(jobs);
