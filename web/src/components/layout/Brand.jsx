/** The product's mark and name. */
export function Brand() {
  return (
    <span className="flex items-center gap-2.5 text-base font-bold">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} alt="" className="size-8" />
      Practicum Logbook
    </span>
  );
}
