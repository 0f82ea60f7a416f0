import type {FastifyRequest} from 'fastify';
import {LANGUAGES, pickLanguage, type Language} from '#common/domain/languages';

export const languageOf = ({headers}: FastifyRequest): Language =>
  pickLanguage(headers['accept-language']?.split(',') ?? [], LANGUAGES) ?? 'de';
