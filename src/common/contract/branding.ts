import * as z from 'zod/mini';
import {LIMITS} from '#common/domain/limits';
import {PracticeSettings} from './practices';
import {problems} from './problems';
import {route} from './route';

export const brandingProblems = problems({
  logo_svg: [400, 'The SVG is damaged, or cannot be drawn'],
  logo_blank: [400, 'The picture shows nothing'],
  logo_heic: [400, 'A HEIC photo cannot be a logo; send a PNG, JPEG or WebP'],
  logo_no_picture: [400, 'The file is not an SVG, PNG, JPEG, WebP, GIF, AVIF or TIFF picture, or it is damaged'],
  logo_too_many_pixels: [
    413,
    `A logo can have at most ${LIMITS.logoPixels / 1e6} megapixels, and fewer as an AVIF or 16-bit PNG`,
  ],
});

export const brandingRoutes = {
  setLogo: route({
    method: 'PUT',
    path: '/practice/logo',
    summary:
      'Sets the logo from a picture. `crop` is left,top,width,height in percent of the upright picture; without it, empty margins are cut off',
    who: ['admin'],
    shown: PracticeSettings,
    query: z.object({crop: z.optional(z.string().check(z.regex(/^\d{1,3}(\.\d{1,20})?(,\d{1,3}(\.\d{1,20})?){3}$/)))}),
    upload: LIMITS.logoBytes,
    answer: PracticeSettings,
    problems: Object.values(brandingProblems),
  }),
  removeLogo: route({
    method: 'DELETE',
    path: '/practice/logo',
    summary: 'Removes the logo',
    who: ['admin'],
    shown: PracticeSettings,
  }),
  logo: route({
    method: 'GET',
    path: '/logos/:id',
    summary: 'A logo, as `logoUrl` names it',
    who: ['anyone'],
    file: 'image/png',
  }),
};
