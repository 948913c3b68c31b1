const CONTROLS =
  "button, input, select, [role=button], [role=radio], [role=slider], [role=switch]";

/**
 * The controls in sight on which a tap at the centre would land on something
 * else, and the controls and toasts that reach into the notch or the home bar.
 */
export const coveredControls = (page, insets) =>
  page.evaluate(
    ([selector, { top = 0, right = 0, bottom = 0, left = 0 }]) => {
      const holds = (box, { x, y }) =>
        x > box.left && x < box.right && y > box.top && y < box.bottom;
      const isScrolledAway = (element, point) =>
        element !== document.body &&
        ((/auto|scroll/.test(getComputedStyle(element).overflow) &&
          !holds(element.getBoundingClientRect(), point)) ||
          isScrolledAway(element.parentElement, point));
      const safe = {
        top,
        left,
        right: innerWidth - right,
        bottom: innerHeight - bottom,
      };

      const strayToasts = [...document.querySelectorAll("[role=alert]")]
        .filter((toast) => {
          const box = toast.getBoundingClientRect();
          return box.left <= safe.left - 1 || box.right >= safe.right + 1;
        })
        .map((toast) => `${location.pathname} ${toast.textContent}`);

      const covered = [...document.querySelectorAll(selector)].flatMap(
        (control) => {
          if (
            !control.checkVisibility() ||
            control.closest("[aria-hidden=true]")
          )
            return [];
          const { x, y, width, height } = control.getBoundingClientRect();
          const centre = { x: x + width / 2, y: y + height / 2 };
          if (isScrolledAway(control.parentElement, centre)) return [];
          const topmost = document.elementFromPoint(centre.x, centre.y);
          const name = control.ariaLabel ?? control.textContent;
          return control.contains(topmost) && holds(safe, centre)
            ? []
            : `${location.pathname} ${name}: ${topmost?.outerHTML.slice(0, 120)}`;
        },
      );
      return [...covered, ...strayToasts];
    },
    [CONTROLS, insets],
  );
