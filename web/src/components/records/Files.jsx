import { readSignaturePath, SIGNATURE_BOX } from "@practicum-logbook/domain";
import { useQuery } from "@tanstack/react-query";
import { createContext, use, useCallback, useState } from "react";
import { Dialog } from "@/components/ui";
import { fetchFile } from "@/services/api";

/** How a file is fetched by its id: as whoever is signed in, unless a page has its own way. */
export const FileSource = createContext((id) => fetchFile(`/files/${id}`, "image/"));

/**
 * Fetches a file once the element given `ref` nears the screen, so that a long list costs a phone little.
 * It needs a token, so it can't be a plain <img src>. Its id is its hash, so it never goes stale.
 */
function useFile(id, read = (blob) => blob) {
  const fetchById = use(FileSource);
  const [isNear, setNear] = useState(false);
  const ref = useCallback((element) => {
    const observer = new IntersectionObserver(
      (changes) => changes.some(({ isIntersecting }) => isIntersecting) && setNear(true),
      { rootMargin: "600px" },
    );
    observer.observe(element);
    return () => observer.disconnect();
  }, []);
  const { data, error, refetch } = useQuery({
    queryKey: ["file", id],
    queryFn: () => fetchById(id).then(read),
    enabled: isNear,
    staleTime: Infinity,
  });
  return { ref, data, error, refetch };
}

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
  const { ref, data, error, refetch } = useFile(id);
  const [isOpen, setOpen] = useState(false);
  const standIn =
    error?.status === 404 ? "Photo not synced yet" : error ? "Photo failed. Try again" : "Loading…";
  return (
    <>
      <button
        ref={ref}
        type="button"
        className="size-24 overflow-hidden rounded-input border border-line bg-page text-xs text-muted active:opacity-80"
        onClick={() => (data ? setOpen(true) : refetch())}
      >
        {data ? <Picture blob={data} alt={label} className="size-full object-contain" /> : standIn}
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
  const { ref, data: path, error } = useFile(id, async (blob) => readSignaturePath(await blob.text()));
  if (error) return <p className="text-sm text-danger">The signature could not be loaded. {error.message}</p>;
  return (
    <svg
      ref={ref}
      role="img"
      aria-label="Signature"
      viewBox={`0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`}
      className="mt-1 w-44 rounded-input border border-line bg-white"
    >
      <path d={path} className="fill-none stroke-ink" strokeWidth="5" strokeLinecap="round" />
    </svg>
  );
}
