import { getNoteNames, getSignatureNames, NOTE_SUFFIX } from '@/utils/attachmentNames';
import { getInnerFileName } from '@/utils/fileNames';
import { joinPath } from '@/utils/paths';
import { foldCase } from '@/utils/text';

import { sortTargetsFirst } from '../files/attachments';
import type { ArchiveEntry } from './openArchive';

export interface GroupedEntry extends ArchiveEntry {
  /** For a note or signature, the entry that it belongs to. */
  target?: ArchiveEntry;
  /** For `a.pdf.asc`, the entry `a.pdf`, which is its target if its content is a signature. */
  possibleTarget?: ArchiveEntry;
}

type NormalizePath = (path: string) => string;

// An exact match wins over one that ignores case, because an archive can hold both `a` and `A`.
const PATH_NORMALIZERS: NormalizePath[] = [(path) => path, foldCase];

// `a.jpg.sig` belongs to `a.jpg` where that exists, and otherwise to `a.jpg.asc`.
const ATTACHMENT_RULES = [
  (name: string) => [name + NOTE_SUFFIX, ...getNoteNames(name), getSignatureNames(name)[0]],
  (name: string) => [getSignatureNames(name)[1]],
];

function groupByPath(entries: ArchiveEntry[], normalizePath: NormalizePath) {
  const entriesByPath = new Map<string, ArchiveEntry[]>();
  for (const entry of entries) {
    const path = normalizePath(joinPath(...entry.directoryNames, entry.name));
    const group = entriesByPath.get(path) ?? [];
    group.push(entry);
    entriesByPath.set(path, group);
  }
  return entriesByPath;
}

/**
 * Maps each note and signature to the entry that it belongs to. Among entries with equal names, the
 * first attachment belongs to the first target, the second to the second.
 */
function mapAttachmentTargets(entries: ArchiveEntry[]): Map<ArchiveEntry, ArchiveEntry> {
  const files = entries.filter(({ isDirectory }) => !isDirectory);
  const targets = new Map<ArchiveEntry, ArchiveEntry>();

  for (const normalizePath of PATH_NORMALIZERS) {
    const unassignedByPath = groupByPath(
      files.filter((file) => !targets.has(file)),
      normalizePath,
    );
    const assignAttachment = (target: ArchiveEntry, name: string) => {
      const path = normalizePath(joinPath(...target.directoryNames, name));
      const attachment = unassignedByPath.get(path)?.shift();
      if (attachment) targets.set(attachment, target);
    };
    for (const listNames of ATTACHMENT_RULES) {
      for (const file of files)
        listNames(file.name).forEach((name) => assignAttachment(file, name));
    }
  }
  return targets;
}

/** Returns `entries` with their targets, each target before its attachments. */
export function groupEntries(entries: ArchiveEntry[]): GroupedEntry[] {
  const targets = mapAttachmentTargets(entries);
  // An attachment can have attachments itself, whose names are never shorter than its own.
  const attachments = sortTargetsFirst([...targets.keys()])
    .sort((first, second) => first.name.length - second.name.length)
    .map((attachment) => ({ ...attachment, target: targets.get(attachment) }));
  const others = entries.filter((entry) => !targets.has(entry));
  const entriesByPath = groupByPath(others, foldCase);
  const grouped = others.map((entry) => {
    const path = foldCase(joinPath(...entry.directoryNames, entry.name));
    const possibleTargets = path.endsWith('.asc') ? entriesByPath.get(getInnerFileName(path)) : [];
    return { ...entry, possibleTarget: possibleTargets?.find(({ isDirectory }) => !isDirectory) };
  });
  return [
    ...grouped.filter(({ possibleTarget }) => !possibleTarget),
    ...grouped.filter(({ possibleTarget }) => possibleTarget),
    ...attachments,
  ];
}
