import { XML } from 'expo/config-plugins';
import { z } from 'zod/v3';

// An element with no attributes and no children is parsed as its text.
const elementSchema = z.union([
  z.object({ $: z.record(z.string()).default({}) }).passthrough(),
  z.string().transform((): XmlElement => ({ $: {} })),
]);

export interface XmlElement {
  $: Record<string, string>;
  [childTag: string]: unknown;
}

export async function readRootElement(filePath: string): Promise<XmlElement> {
  const [rootElement] = Object.values(await XML.readXMLAsync({ path: filePath }));
  return elementSchema.parse(rootElement);
}

/** Returns the descendants of `parents` at `tagPath`, such as `application/activity`. */
export function selectElements(parents: XmlElement[], tagPath: string): XmlElement[] {
  let elements = parents;
  for (const tag of tagPath.split('/')) {
    elements = elements.flatMap((element) => z.array(elementSchema).parse(element[tag] ?? []));
  }
  return elements;
}

/** Returns the distinct values of `attribute`, sorted. */
export function listAttributeValues(elements: XmlElement[], attribute = 'android:name'): string[] {
  return [...new Set(elements.flatMap((element) => element.$[attribute] ?? []))].sort();
}
