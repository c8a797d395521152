import type { Coordinates, District } from '@jianglin/contract';
import { useEffect, useRef, useState } from 'react';
import { isFixInDistrict, listCandidateDistricts, type Place } from '@/lib/place';
import { usePorts } from '@/providers/PortsProvider';

export type LocateOutcome =
  | { status: 'denied' | 'unavailable' | 'outside' }
  | { status: 'found'; fix: Coordinates; nearbyDistricts: District[] };

interface PlacePicker {
  isLocating: boolean;
  isPickerOpen: boolean;
  /** The result of `locateDevice`, until the picker is next opened by hand. */
  outcome: LocateOutcome | null;
  locateDevice: () => Promise<void>;
  openPicker: () => void;
  closePicker: () => void;
  selectDistrict: (district: District) => void;
}

function describeFix(fix: Coordinates): LocateOutcome {
  const nearbyDistricts = listCandidateDistricts(fix);
  return nearbyDistricts.length > 0
    ? { status: 'found', fix, nearbyDistricts }
    : { status: 'outside' };
}

/** Edits `place`. A fix is stored only when the user asked for it and it lies in the district. */
export function usePlacePicker(place: Place, onChange: (place: Place) => void): PlacePicker {
  const { locator } = usePorts();
  const [isLocating, setIsLocating] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [outcome, setOutcome] = useState<LocateOutcome | null>(null);

  // A fix can take seconds. It is dropped if the user has moved on to another address by then.
  const locateControllerRef = useRef<AbortController>(null);
  useEffect(() => () => locateControllerRef.current?.abort(), []);

  async function locateDevice(): Promise<void> {
    const controller = new AbortController();
    locateControllerRef.current = controller;
    setIsLocating(true);
    const position = await locator.getPosition();
    if (controller.signal.aborted) return;
    setIsLocating(false);
    const nextOutcome = position.status === 'found' ? describeFix(position.coordinates) : position;
    setOutcome(nextOutcome);
    if (!storeFix(nextOutcome, place.district)) setIsPickerOpen(true);
  }

  /** Returns whether `result` has a fix that lies in `district`. */
  function storeFix(result: LocateOutcome | null, district: string): boolean {
    if (result?.status !== 'found' || !isFixInDistrict(result.fix, district)) return false;
    onChange({ district, lat: result.fix.lat, lng: result.fix.lng });
    return true;
  }

  return {
    isLocating,
    isPickerOpen,
    outcome,
    locateDevice,
    openPicker() {
      locateControllerRef.current?.abort();
      setIsLocating(false);
      setOutcome(null);
      setIsPickerOpen(true);
    },
    closePicker: () => setIsPickerOpen(false),
    selectDistrict({ code }) {
      if (storeFix(outcome, code) || code === place.district) return;
      onChange({ district: code, lat: null, lng: null });
    },
  };
}
