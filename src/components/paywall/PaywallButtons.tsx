import type { ReactElement } from "react";

import { Button } from "../common/Button";
import { useI18n } from "../common/useI18n";
import type { Paywall } from "./usePaywall";

const SECOND_BUTTON_PROPS = { variant: "plain", size: "compact" } as const;

/** The pressed button shows the progress and the other becomes Cancel, so a double tap cannot cancel. */
export function PaywallButtons({ paywall }: { paywall: Paywall }): ReactElement {
  const { t } = useI18n();
  const { request, selectedProduct } = paywall;

  if (request.activity) {
    const progressProps = { isBusy: true, label: t(`paywall.activities.${request.activity}`) };
    const cancelProps = { label: t("common.cancel"), onPress: request.cancelRequest };
    return request.activity === "restoring" ? (
      <>
        <Button variant="secondary" {...cancelProps} />
        <Button {...SECOND_BUTTON_PROPS} {...progressProps} />
      </>
    ) : (
      <>
        <Button {...progressProps} />
        <Button {...SECOND_BUTTON_PROPS} {...cancelProps} />
      </>
    );
  }

  return (
    <>
      {selectedProduct ? (
        <Button
          label={t("paywall.subscribe")}
          // On Google Play, buying the other plan during a pending payment would charge for both.
          disabled={request.notice === "pending"}
          onPress={() => paywall.purchasePlan(selectedProduct.plan)}
        />
      ) : (
        <Button label={t("common.retry")} onPress={paywall.loadProducts} />
      )}
      <Button
        {...SECOND_BUTTON_PROPS}
        label={t("paywall.restore")}
        onPress={request.restorePurchases}
      />
    </>
  );
}
