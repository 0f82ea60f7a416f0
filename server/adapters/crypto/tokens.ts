import {SignJWT} from 'jose/jwt/sign';
import {jwtVerify} from 'jose/jwt/verify';
import {LRUCache} from 'lru-cache';
import type {Role} from '#common/contract/accounts';

export type Claims =
  {sid: string; practiceId: string | null; role: Role | null} | {displayId: string; practiceId: string};

/** A token only names its session or display. Whether that still stands is looked up on every request. */
export class Tokens {
  private readonly verified = new LRUCache<string, Claims>({max: 10_000});

  constructor(private readonly key: Buffer) {}

  sign(claims: Claims): Promise<string> {
    return new SignJWT(claims).setProtectedHeader({alg: 'HS256', typ: 'JWT'}).sign(this.key);
  }

  async verify(token: string): Promise<Claims | undefined> {
    const known = this.verified.get(token);
    if (known) return known;
    const result = await jwtVerify<Claims>(token, this.key, {algorithms: ['HS256']}).catch(() => undefined);
    if (result) this.verified.set(token, result.payload);
    return result?.payload;
  }
}
