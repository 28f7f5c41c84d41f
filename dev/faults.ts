import type { Device } from '../src/device/device';

type Part = 'open' | 'disk' | 'read' | 'share';

/** The address is read at each call, so `history.replaceState` can break or mend a part without a reload. */
const isFailing = (part: Part): boolean =>
  new URLSearchParams(location.search).get('fail')?.split(',').includes(part) ?? false;

const unlessFailing = <Result>(part: Part, work: () => Promise<Result>): Promise<Result> =>
  isFailing(part) ? Promise.reject(new Error(`The address asks for "${part}" to fail.`)) : work();

/** A device whose parts fail when the page's address names them: `?fail=disk,share`. */
export const withFaults = (device: Device): Device => ({
  ...device,
  async openSql(name) {
    const sql = await unlessFailing('open', () => device.openSql(name));
    return {
      run: (statement, values) => unlessFailing('disk', () => sql.run(statement, values)),
      all: (statement, values) => unlessFailing('read', () => sql.all(statement, values)),
      close: () => sql.close(),
    };
  },
  shareFile: (file) => unlessFailing('share', () => device.shareFile(file)),
  shareText: (text) => unlessFailing('share', () => device.shareText(text)),
  sharePdf: (page) => unlessFailing('share', () => device.sharePdf(page)),
});
