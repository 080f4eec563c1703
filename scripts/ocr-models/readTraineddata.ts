import { BinaryReader } from './binaryReader';
import { type Layer, readTesseractLayer } from './readTesseractLayer';

export interface Traineddata {
  network: Layer;
  /** The character of each label. The blank label's is empty. */
  characters: string[];
}

/** Indexes in the file's table of components. */
const NETWORK_INDEX = 17;
const UNICHARSET_INDEX = 21;
const RECODER_INDEX = 22;

/** Each line after the count starts with a character. The first is the space, written as NULL. */
function readUnicharset(component: Buffer): string[] {
  const [count, ...lines] = component.toString().split('\n');
  const characters = lines.slice(1, Number(count)).map((line) => line.slice(0, line.indexOf(' ')));
  return [' ', ...characters];
}

/** Returns the label sequence of each character of the unicharset. */
function readRecoder(reader: BinaryReader): number[][] {
  return reader.readList(() => {
    reader.skipBytes(1); // Normalisation flag.
    return reader.readList(() => reader.readInt32());
  });
}

export function readTraineddata(file: Buffer): Traineddata {
  const header = new BinaryReader(file);
  const offsets = header.readList(() => header.readInt64());

  const networkReader = new BinaryReader(file.subarray(offsets[NETWORK_INDEX]));
  const network = readTesseractLayer(networkReader);
  networkReader.readString(); // Network specification.
  networkReader.skipBytes(12); // Training flags and two iteration counts.
  const blankLabel = networkReader.readInt32();

  const unicharset = readUnicharset(file.subarray(offsets[UNICHARSET_INDEX]));
  const labelSequences = readRecoder(new BinaryReader(file.subarray(offsets[RECODER_INDEX])));
  const characters = Array.from({ length: blankLabel + 1 }, (_, label) => {
    const index = labelSequences.findIndex((labels) => labels.length === 1 && labels[0] === label);
    return label === blankLabel ? '' : (unicharset[index] ?? '');
  });
  return { network, characters };
}
