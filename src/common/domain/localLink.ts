const THIS_COMPUTER = /^https?:\/\/((?:[^/:]+\.)?localhost|127(?:\.\d+){3}|0\.0\.0\.0|\[::1?\])(?=[:/]|$)/i;

/** The link's host, if it names whichever device opens it, so that no patient's phone can follow the link. */
export const localHostOf = (link: string): string | undefined => THIS_COMPUTER.exec(link)?.[1];
