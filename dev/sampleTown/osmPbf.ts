/** Encodes streets in the OpenStreetMap PBF format. Numbers are the field numbers of its schema. */
import { deflateSync } from 'node:zlib';

import Pbf from 'pbf';

import type { Street, StreetNode } from './streets';

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function splitIntoBlocks<Element>(elements: Element[]): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / ELEMENTS_PER_BLOCK) }, (_, index) =>
    elements.slice(index * ELEMENTS_PER_BLOCK, (index + 1) * ELEMENTS_PER_BLOCK),
  );
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDataBlock(strings: string[], writeGroup: (pbf: Pbf) => void): Buffer {
  const stringTable = encodeMessage(pbf => strings.forEach(text => pbf.writeStringField(1, text)));
  const block = encodeMessage(pbf => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, encodeMessage(writeGroup));
  });
  return encodeFileBlock('OSMData', block);
}

function encodeNodeBlock(nodes: StreetNode[]): Buffer {
  const convertToUnits = (degrees: number): number => Math.round(degrees * UNITS_PER_DEGREE);
  const denseNodes = encodeMessage(pbf => {
    pbf.writePackedSVarint(1, encodeDeltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, encodeDeltas(nodes.map(node => convertToUnits(node.lat))));
    pbf.writePackedSVarint(9, encodeDeltas(nodes.map(node => convertToUnits(node.lon))));
  });
  return encodeDataBlock([''], pbf => pbf.writeBytesField(2, denseNodes));
}

function encodeWayBlock(streets: Street[]): Buffer {
  const values = streets.flatMap(street => [street.roadClass, street.name]);
  const strings = [...new Set(['', 'highway', 'name', ...values])];
  const getIndex = (text: string): number => strings.indexOf(text);
  const encodeWay = (street: Street): Uint8Array =>
    encodeMessage(pbf => {
      pbf.writeVarintField(1, street.id);
      pbf.writePackedVarint(2, ['highway', 'name'].map(getIndex));
      pbf.writePackedVarint(3, [street.roadClass, street.name].map(getIndex));
      pbf.writePackedSVarint(8, encodeDeltas(street.nodes.map(node => node.id)));
    });
  return encodeDataBlock(strings, pbf =>
    streets.forEach(street => pbf.writeBytesField(3, encodeWay(street))),
  );
}

/** `streets` must be in ascending order of id. */
export function encodeOsmPbf(streets: Street[]): Buffer {
  const nodesById = new Map(streets.flatMap(street => street.nodes).map(node => [node.id, node]));
  const nodes = [...nodesById.values()].sort((left, right) => left.id - right.id);
  const header = encodeMessage(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...splitIntoBlocks(nodes).map(encodeNodeBlock),
    ...splitIntoBlocks(streets).map(encodeWayBlock),
  ]);
}
