import { floatsOf, type Graphs } from '../graphs';

export interface Link {
  query: number;
  saved: number;
  similarity: number;
}

export interface Nearest {
  /** The pairs that are each other's nearest, the most similar first. */
  links: Link[];
  /** Each row's similarity to its nearest on the other side. */
  queryBest: Float32Array;
  savedBest: Float32Array;
}

/** Compares two lists of vectors of one `length`, neither of them empty. */
export async function findNearest(
  graphs: Graphs,
  query: Int8Array,
  saved: Int8Array,
  length: number,
): Promise<Nearest> {
  const rows = (data: Int8Array) => ({ data, dims: [data.length / length, length] });
  const output = await graphs.nearest.run({ query: rows(query), saved: rows(saved) });
  const [queryBest, savedBest] = [floatsOf(output.queryBest), floatsOf(output.savedBest)];
  const partners = output.partners.data;
  const links: Link[] = [];
  for (let i = 0; i < partners.length; i++) {
    const similarity = queryBest[i];
    if (similarity > 0 && similarity === savedBest[partners[i]])
      links.push({ query: i, saved: partners[i], similarity });
  }
  return { links: links.sort((a, b) => b.similarity - a.similarity), queryBest, savedBest };
}
