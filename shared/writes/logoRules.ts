import { imageDimensionsFromData } from 'image-dimensions';
import { z } from 'zod';
import { invalid } from '../helpers/errors/Refusal';
import { LOGO_LIMITS, NOT_A_LOGO } from '../model/logos';
import type { ResourceRules } from './ResourceRules';

const DATA_URL = /^data:image\/(png|jpeg);base64,(.+)$/;

export const logoRules: ResourceRules<'logos'> = {
  create(plan, input) {
    const [, type, base64] = DATA_URL.exec(input.image) ?? [];
    const { data = '' } = z.base64().safeParse(base64);
    const picture = imageDimensionsFromData(z.util.base64ToUint8Array(data));
    if (!picture || picture.type !== type) throw invalid('image', NOT_A_LOGO);
    const { width, height } = picture;
    if ([width, height].some((side) => side < 1 || side > LOGO_LIMITS.side))
      throw invalid('image', `Use 1 to ${LOGO_LIMITS.side} pixels a side.`);
    plan.put('logos', { ...input, width, height });
  },

  // A logo has no field that can be edited. A new one takes its place.
  update: () => undefined,
};
