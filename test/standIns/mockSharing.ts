import type { CsvFile } from '../../src/services/sharing/Sharing';

/** Jest mocks of `Sharing`. `shareCsv` records the text and name of each CSV file that is shared. */
export function createMockSharing() {
  const shareCsv = jest.fn().mockResolvedValue(undefined);
  return {
    shareCsv,
    shareImage: jest.fn().mockResolvedValue(undefined),
    shareLink: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    createCsvFile: jest.fn((fileName: string): CsvFile => {
      const chunks: string[] = [];
      return {
        append: (text) => chunks.push(text),
        share: () => shareCsv(chunks.join(''), fileName),
        discard: jest.fn(),
      };
    }),
  };
}
