import { readSignaturePath, SIGNATURE_BOX } from "@practicum-logbook/domain";
import { useQuery } from "@tanstack/react-query";
import { useCallback, useState } from "react";
import { Dialog } from "@/components/ui";
import { fetchFile } from "@/services/api";

// A file needs the session's token, so it can't be a plain <img src>. Its id is its hash, so it never goes stale.
const useFile = (id, read = (blob) => blob) =>
  useQuery({
    queryKey: ["file", id],
    queryFn: () => fetchFile(`/files/${id}`).then(read),
    staleTime: Infinity,
    gcTime: 60_000,
  });

function Picture({ blob, alt, className }) {
  const show = useCallback(
    (image) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={show} alt={alt} className={className} />;
}

/** A photo's thumbnail, which opens it in full. */
export function Photo({ id, label }) {
  const { data, error, refetch } = useFile(id);
  const [isOpen, setOpen] = useState(false);
  const standIn =
    error?.status === 404 ? "Photo not synced yet" : error ? "Photo failed. Try again" : "Loading…";
  return (
    <>
      <button
        type="button"
        className="size-24 overflow-hidden rounded-input border border-line bg-page text-xs text-muted active:opacity-80"
        onClick={() => (data ? setOpen(true) : refetch())}
      >
        {data ? <Picture blob={data} alt={label} className="size-full object-cover" /> : standIn}
      </button>
      {isOpen && (
        <Dialog title={label} shape="wide" onClose={() => setOpen(false)}>
          <Picture blob={data} alt={label} className="mx-auto max-h-[75dvh] rounded-input" />
        </Dialog>
      )}
    </>
  );
}

/** A signature, redrawn from its path alone. */
export function Signature({ id }) {
  const { data: path, error } = useFile(id, async (blob) => readSignaturePath(await blob.text()));
  if (error) return <p className="text-sm text-danger">The signature could not be loaded. {error.message}</p>;
  return (
    <svg
      role="img"
      aria-label="Signature"
      viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
      className="mt-1 w-44 rounded-input border border-line bg-white"
    >
      <path d={path} className="fill-none stroke-ink" strokeWidth="5" strokeLinecap="round" />
    </svg>
  );
}
