import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { PROJECT_DIR } from '../../server/settings';
import type { PackageLicence } from '../../src/screens/sources/about/loadLicences';
import { listShippedPackages } from './shippedPackages';

export const LICENCES_PATH = path.join(PROJECT_DIR, 'assets', 'licences.json');

const LICENCE_FILE_NAME = /^(licen[cs]e|notice|copying)/i;

const manifestSchema = z.object({
  name: z.string(),
  license: z.string(),
  repository: z
    .union([z.string(), z.object({ url: z.string() }).transform(({ url }) => url)])
    .optional(),
});

/** Joins the lines of each paragraph, so that the text wraps at the screen's width. */
function readParagraphs(filePath: string): string {
  const paragraphs = readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n');
}

/** For a package that declares the MIT licence but has no licence file. */
function createMitText({ name, license, repository }: z.infer<typeof manifestSchema>): string {
  if (license !== 'MIT') throw new Error(`${name} declares ${license} but has no licence file`);
  const reactText = readParagraphs(path.join(PROJECT_DIR, 'node_modules/react/LICENSE'));
  const terms = reactText.slice(reactText.indexOf('Permission is hereby granted'));
  return `MIT License\n\nCopyright (c) the authors of ${repository ?? name}\n\n${terms}`;
}

function readPackageLicence(directory: string): PackageLicence {
  const manifestText = readFileSync(path.join(directory, 'package.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestText));
  const texts = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_NAME.test(fileName))
    .map((fileName) => readParagraphs(path.join(directory, fileName)));
  const text = texts.length > 0 ? texts.join('\n\n') : createMitText(manifest);
  return { name: manifest.name, licence: manifest.license, text };
}

/** The content of `LICENCES_PATH` for the installed packages: one entry per package name. */
export async function createLicencesJson(): Promise<string> {
  const directories = (await listShippedPackages()).sort();
  const licences = directories.map((directory) =>
    readPackageLicence(path.join(PROJECT_DIR, directory)),
  );
  const licenceByName = new Map(licences.map((licence) => [licence.name, licence]));
  const sortedLicences = [...licenceByName.keys()].sort().map((name) => licenceByName.get(name));
  return `${JSON.stringify(sortedLicences, null, 2)}\n`;
}
