import { PDFBool, PDFHexString, PDFName, PDFString, type PDFDict } from 'pdf-lib';

import type { JobControl } from '@/lib/model/job';
import {
  appendElements,
  ensureDict,
  getDict,
  getDicts,
  getName,
  getText,
  getValue,
} from '@/lib/pdf/objects';
import type { PdfFile, PdfPage } from '@/lib/pdf/pdfFile';
import { parseName } from '@/lib/pdf/syntax/parseObject';

const FIELD_DEFAULT_KEYS = [PDFName.of('DA'), PDFName.of('Q')];

/** Adds the fields of `importedPages` to the form of `target`, so that both keep their values. */
export async function mergeForm(
  target: PdfFile,
  importedForm: PDFDict,
  importedPages: PdfPage[],
  control: JobControl,
): Promise<void> {
  // A viewer that supports XFA would show that description instead of the merged pages.
  getDict(target.catalog, 'AcroForm')?.delete(PDFName.of('XFA'));
  target.catalog.delete(PDFName.of('NeedsRendering'));

  const importedFields = await listFields(importedPages, control);
  if (importedFields.length === 0) return;
  const form = ensureDict(target.catalog, 'AcroForm');
  const existingRoots = (await listFields(target.pages, control)).filter(isRootField);
  const importedRoots = importedFields.filter(isRootField);
  renameClashingFields(importedRoots, [...existingRoots, ...getDicts(form, 'Fields')]);
  for (const root of importedRoots) copyFieldDefaults(importedForm, root);
  mergeFonts(form, importedForm, importedFields);
  appendElements(form, importedForm, 'Fields');
  appendElements(form, importedForm, 'CO');
  if (getValue(importedForm, 'NeedAppearances') === PDFBool.True) {
    form.set(PDFName.of('NeedAppearances'), PDFBool.True);
  }
}

/** Starts from the widgets, because viewers also show fields that the form does not list. */
async function listFields(pages: PdfPage[], control: JobControl): Promise<PDFDict[]> {
  const fields = new Set<PDFDict>();
  for (const page of pages) {
    await control.yieldControl();
    for (const annotation of getDicts(page.node, 'Annots')) {
      if (getName(annotation, 'Subtype') === 'Widget') fields.add(annotation);
    }
  }
  // The loop also visits the ancestors that are added while it runs.
  for (const field of fields) fields.add(getDict(field, 'Parent') ?? field);
  return [...fields];
}

function isRootField(field: PDFDict): boolean {
  return !getDict(field, 'Parent');
}

/** Fields of the same name are one field, with one value. */
function renameClashingFields(importedRoots: PDFDict[], existingRoots: PDFDict[]): void {
  const getFieldName = (field: PDFDict): string => getText(field, 'T') ?? '';
  const existingNames = new Set(existingRoots.map(getFieldName));
  const usedNames = new Set([...existingNames, ...importedRoots.map(getFieldName)]);
  for (const root of importedRoots) {
    const name = getFieldName(root);
    // The children of a root without a name can clash too.
    if (name !== '' && !existingNames.has(name)) continue;
    const newName = createUniqueName(name, (candidate) => usedNames.has(candidate));
    root.set(PDFName.of('T'), PDFHexString.fromText(newName));
  }
}

function copyFieldDefaults(form: PDFDict, root: PDFDict): void {
  for (const key of FIELD_DEFAULT_KEYS) {
    const value = form.get(key);
    if (value && !root.has(key)) root.set(key, value);
  }
}

/** A field names its font in DA, and the two forms may use one name for different fonts. */
function mergeFonts(form: PDFDict, importedForm: PDFDict, importedFields: PDFDict[]): void {
  const fonts = ensureDict(ensureDict(form, 'DR'), 'Font');
  const importedFonts = ensureDict(ensureDict(importedForm, 'DR'), 'Font');
  const isUsed = (token: string): boolean =>
    fonts.has(parseName(token)) || importedFonts.has(parseName(token));
  const newTokenByName = new Map<PDFName, string>();
  for (const [name, font] of importedFonts.entries()) {
    const newToken = fonts.has(name) ? createUniqueName(name.asString(), isUsed) : name.asString();
    fonts.set(parseName(newToken), font);
    newTokenByName.set(name, newToken);
  }
  for (const field of importedFields) {
    const appearance = getText(field, 'DA')?.replace(
      /\/[^\s/]+/g,
      (token) => newTokenByName.get(parseName(token)) ?? token,
    );
    if (appearance)
      field.set(PDFName.of('DA'), PDFString.of(appearance.replace(/[\\()]/g, '\\$&')));
  }
}

function createUniqueName(name: string, isUsed: (candidate: string) => boolean): string {
  let suffix = 2;
  while (isUsed(`${name}_${suffix}`)) suffix += 1;
  return `${name}_${suffix}`;
}
