import { useRef, useState } from 'react';
import { formatNumber } from '../../../domain/format/format';
import { messageOf } from '../../../domain/util/errors';
import { useServices } from '../Services';
import type { PickedDocument } from './DocumentPicker';

export interface DocumentState<Content> {
  /** The last file that was chosen, if it could be parsed. */
  document: { fileName: string; content: Content } | null;
  errorMessage: string | null;
  isReading: boolean;
  /** Opens the document picker. Cancelling changes nothing. Never rejects. */
  chooseDocument(): Promise<void>;
  clearDocument(): void;
}

function throwReadError(cause: unknown): never {
  throw new Error('The file could not be opened. Save it to this device and try again.', { cause });
}

async function readText(picked: PickedDocument, maxBytes: number): Promise<string> {
  if (picked.sizeBytes > maxBytes) {
    throw new Error(`This file is too large. The limit is ${formatNumber(maxBytes / 1e6)} MB.`);
  }
  return new TextDecoder().decode(await picked.readBytes().catch(throwReadError));
}

/** Lets the user choose a UTF-8 file. `parseText` throws a message for the user to refuse it. */
export function useDocument<Content>(
  parseText: (text: string) => Content,
  maxBytes: number,
): DocumentState<Content> {
  const { pickDocument, logger } = useServices();
  const [document, setDocument] = useState<DocumentState<Content>['document']>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);
  // The system rejects a second picker, which a double tap would request before the next render.
  const isChoosing = useRef(false);

  async function chooseDocument(): Promise<void> {
    if (isChoosing.current) return;
    isChoosing.current = true;
    try {
      const picked = await pickDocument().catch(throwReadError);
      if (picked === null) return;
      setIsReading(true);
      setDocument({ fileName: picked.name, content: parseText(await readText(picked, maxBytes)) });
      setErrorMessage(null);
    } catch (error) {
      logger.logError('Reading a chosen file', error);
      setDocument(null);
      setErrorMessage(messageOf(error));
    } finally {
      isChoosing.current = false;
      setIsReading(false);
    }
  }

  const clearDocument = (): void => setDocument(null);
  return { document, errorMessage, isReading, chooseDocument, clearDocument };
}
