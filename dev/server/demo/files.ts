import type { Attachment } from '@sidefoot/api-contract';
import sharp from 'sharp';

import type { ServiceContext } from '../../../server/src/context';
import { storeUpload } from '../../../server/src/modules/media/storeUpload';

const PITCH_AT_DUSK_SVG = `
<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="760" viewBox="0 0 300 190">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#1e3a8a"/><stop offset=".6" stop-color="#c2748a"/><stop offset="1" stop-color="#fdba74"/>
  </linearGradient>
  <rect width="300" height="110" fill="url(#sky)"/>
  <path d="M0 88q40-22 85-4t80-16 70 8 65-6v40H0z" fill="#3f3a4f"/>
  <path d="M0 108h300v82H0z" fill="#047857"/>
  <path d="M0 116h300v10H0zM0 139h300v16H0zM0 174h300v16H0z" fill="#059669"/>
  <g fill="none" stroke="#fff" stroke-opacity=".8" stroke-width="1.5">
    <path d="M0 113h300M70 113l-42 48h244l-42-48M108 113l-9 17h102l-9-17M118 161q32 18 64 0"/>
    <path d="M120 113V88h60v25" stroke-opacity="1" stroke-width="2.5" fill="#fff" fill-opacity=".15"/>
  </g>
  <path d="M36 108V34M264 108V34" stroke="#1e293b" stroke-width="3"/>
  <g fill="#fef9c3">
    <circle cx="36" cy="31" r="22" opacity=".2"/><circle cx="264" cy="31" r="22" opacity=".2"/>
    <rect x="24" y="26" width="24" height="10" rx="3"/><rect x="252" y="26" width="24" height="10" rx="3"/>
  </g>
</svg>`;

const PARKING_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 420 200]/Contents 4 0 R
/Resources<</Font<</F1<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <</Length 73>> stream
BT /F1 16 Tf 40 100 Td (Park in the north lot and enter by gate B.) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

export async function uploadDemoPhoto(
  context: ServiceContext,
  ownerId: string,
): Promise<Attachment> {
  const content = await sharp(Buffer.from(PITCH_AT_DUSK_SVG.trim())).jpeg().toBuffer();
  return storeUpload(context, ownerId, { fileName: 'pitch.jpg', readContent: () => content });
}

export function uploadDemoPdf(context: ServiceContext, ownerId: string): Promise<Attachment> {
  return storeUpload(context, ownerId, {
    fileName: 'Parking and gates.pdf',
    readContent: () => Buffer.from(PARKING_PDF),
  });
}
