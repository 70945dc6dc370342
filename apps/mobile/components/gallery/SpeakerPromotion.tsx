import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '@/hooks/useStore';
import { useTileLayout } from '@/hooks/useTileLayout';
import { promoteSpeaker, type VisibleRange } from '@/lib/gallery/promoteSpeaker';
import { defaultOrderChanged } from '@/store/gallerySlice';

/** Keeps speakers on its parent's first page. As a hook, it would re-render the parent for every speaker. */
export function SpeakerPromotion(range: VisibleRange): null {
  const dispatch = useDispatch();
  const gallery = useAppSelector((state) => state.gallery);
  const nextOrder = useTileLayout((state, layout) => promoteSpeaker(state, layout, gallery, range));
  useEffect(() => {
    if (nextOrder) {
      dispatch(defaultOrderChanged(nextOrder));
    }
  }, [dispatch, nextOrder]);
  return null;
}
