export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer<ArrayBuffer>;
}

/** A minimal PDF, in the shape that Playwright's `FileChooser.setFiles` takes. */
export function buildPdfFile(name: string): TestFile {
  return {
    name,
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n'),
  };
}

export function buildUploadForm({
  name,
  mimeType,
  buffer,
}: TestFile): FormData {
  const form = new FormData();
  form.append('fileName', name);
  form.append('file', new File([buffer], name, { type: mimeType }));
  return form;
}
