import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { makeTempDir } from '../../test/app';

const folder = makeTempDir();
afterAll(() => rmSync(folder, { recursive: true }));

function deck(content) {
  const file = path.join(folder, content === undefined ? 'absent' : 'en-Old_Town.wikitext');
  if (content !== undefined) {
    writeFileSync(file, content);
  }
  const root = path.join(__dirname, '../../..');
  return spawnSync('npm', ['run', '-s', 'deck', '--', file], { cwd: root, encoding: 'utf8' });
}

test.each([
  ['\ufeff{{see|name=Tower|lat=1|long=2}}', [{ id: 'old-town-tower', lat: 1, lon: 2 }]],
  ['No listings.', []],
])('%j prints %j', (content, places) => {
  const { status, stdout } = deck(content);
  expect([status, JSON.parse(stdout)]).toMatchObject([0, places]);
});

test.each(['deck', 'router:build'])('%s looks for a file where it was called from', script => {
  const root = path.join(__dirname, '../../..');
  const args = ['--prefix', root, 'run', '-s', script, '--', 'absent'];
  const { stderr } = spawnSync('npm', args, { cwd: folder, encoding: 'utf8' });
  expect(stderr).toContain(path.join(path.basename(folder), 'absent'));
});

test.each([
  [undefined, /^Cannot read .*absent.*no such file.*\n$/],
  [Buffer.from([0xff, 0xd8, 0xff]), /^Cannot read .*utf-8\n$/],
])('an unreadable file gives one line and fails', (content, message) => {
  expect(deck(content)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
