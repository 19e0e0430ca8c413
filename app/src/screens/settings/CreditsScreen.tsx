import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ExternalLink, WeatherCreditLinks } from '../../components/ExternalLink';
import { Row } from '../../components/layout';
import { StackScreen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function CreditsScreen(): ReactNode {
  return (
    <StackScreen title="Credits">
      <ScrollContent>
        <Card title="Weather">
          <AppText variant="secondary">
            Rowrose derives leaf wetness, daily totals and risks from Open-Meteo’s hourly data.
          </AppText>
          <Row gap="md" canWrap>
            <WeatherCreditLinks />
          </Row>
        </Card>
        <Card title="Products">
          <AppText variant="secondary">
            Label figures come from E-Phy, the French register kept by ANSES, under the Licence
            Ouverte. Persistence and rainfastness are our estimates.
          </AppText>
          <ExternalLink label="ephy.anses.fr" url="https://ephy.anses.fr/" />
        </Card>
        <Card title="Varieties">
          <AppText variant="secondary">
            Flowering, veraison and sugar figures are from Parker et al. 2013 and 2020. Others are
            fitted to field records by E. M. Wolkovich and colleagues (Davis), Markus Keller’s group
            at Washington State University (Prosser) and the Institut Viti-vinicole (Remich).
          </AppText>
        </Card>
        <Card title="Type and icons">
          <AppText variant="secondary">
            Inter by Rasmus Andersson, under the SIL Open Font License. Ionicons, under the MIT
            licence.
          </AppText>
        </Card>
      </ScrollContent>
    </StackScreen>
  );
}
