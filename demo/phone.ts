import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text as textOf} from 'node:stream/consumers';
import {wallTimeOf} from '#common/domain/time';

const MOST_SHOWN = 40;

export interface Message {
  kind: 'SMS' | 'Mail';
  to: string;
  text: string;
}

export interface Phone {
  url: string;
  /** Sends a server's SMS here. */
  smsUrl: string;
  show: (message: Message) => void;
}

const escaped = (text: string): string => text.replace(/[&<>"]/g, sign => `&#${sign.charCodeAt(0)};`);

const bubble = ({kind, to, text}: Message): string =>
  `<li><small>${kind} to ${escaped(to)} · ${wallTimeOf(Date.now(), 'Europe/Berlin')}</small><p>${escaped(text).replace(
    /http:\S+/g,
    link => `<a href="${link}" target="_blank">${link}</a>`,
  )}</p></li>`;

const PAGE = `<!doctype html><html lang="en"><meta charset="utf-8"><title>A make-believe phone</title>
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
  body { margin: 0; background: #e8ecef; color: #1c2730; font: 16px/1.4 system-ui, sans-serif }
  main { box-sizing: border-box; max-width: 390px; min-height: 90vh; margin: 4vh auto; padding: 20px;
    background: #fff; border: 8px solid #1c2730; border-radius: 36px }
  h1 { margin: 0; font-size: 20px }
  ul { padding: 0; list-style: none }
  small { color: #55636e }
  li p { margin: 2px 0 14px; padding: 10px 14px; background: #eef1f4; border-radius: 4px 16px 16px;
    white-space: pre-line; overflow-wrap: anywhere }
</style>
<main><h1>A make-believe phone</h1>
<small>Every SMS and mail to a patient ends up here, newest first. Add a caller at the desk with any mobile number.</small>
<ul></ul></main>
<script>
  let shown;
  async function refresh() {
    const list = await (await fetch('/messages')).text();
    if (list !== shown) document.querySelector('ul').innerHTML = shown = list;
  }
  refresh();
  setInterval(refresh, 1000);
</script>`;

/** Takes SMS as seven.io would, and shows them on a page. `onSms` gets the id for the delivery report. */
export async function startPhone(onSms: (id: string) => void): Promise<Phone> {
  const bubbles: string[] = [];
  const show = (message: Message): void => void (bubbles.unshift(bubble(message)), bubbles.splice(MOST_SHOWN));
  const server = createServer((request, response) => {
    if (request.method !== 'POST') {
      response.setHeader('content-type', 'text/html; charset=utf-8');
      return void response.end(request.url === '/messages' ? bubbles.join('') : PAGE);
    }
    void textOf(request).then(body => {
      const {to = '', text = '', foreign_id: id = ''} = Object.fromEntries(new URLSearchParams(body));
      show({kind: 'SMS', to, text});
      response.end(JSON.stringify({success: '100', messages: [{id, success: true}]}));
      onSms(id);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {url: `http://${host}`, smsUrl: `seven://demo@${host}`, show};
}
