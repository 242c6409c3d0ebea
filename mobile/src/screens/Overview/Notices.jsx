import { Banner } from '../../components/Banner';
import { NoticeList } from './NoticeList';
import { useNotices } from './useNotices';

/** Only the gravest notice is a banner, so that several at once still read in order. */
export function Notices(counts) {
  const [gravest, ...others] = useNotices(counts);
  return (
    <>
      {gravest && <Banner {...gravest} />}
      {others.length > 0 && <NoticeList notices={others} />}
    </>
  );
}
