# The server behind TLS, on PostgreSQL. Copy .env.example to .env first, and see docs/operating.md.
name: incidents

x-service: &service
  restart: unless-stopped
  logging:
    driver: local

x-weather: &weather
  <<: *service
  image: ghcr.io/open-meteo/open-meteo
  profiles: [weather]
  # As in Open-Meteo's own compose file: a new volume belongs to root.
  user: '0'
  volumes: [weather:/app/data]

services:
  proxy:
    <<: *service
    image: caddy:2
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    ports: ['80:80', '443:443', '443:443/udp']
    volumes: [certificates:/data]
    depends_on: [server]

  server:
    <<: *service
    build: .
    init: true
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN}
      DATABASE_URL: postgres://incidents:${POSTGRES_PASSWORD}@database/incidents
      # Its port is not published, so only this file's containers reach it.
      TRUST_PROXY: uniquelocal
    volumes: [media:/data]
    stop_grace_period: 45s
    depends_on:
      database:
        condition: service_healthy

  database:
    <<: *service
    image: postgres:17
    # By default PostgreSQL logs the statement and the row of a failed write.
    command: [postgres, -c, log_error_verbosity=terse, -c, log_min_error_statement=panic]
    environment:
      POSTGRES_USER: incidents
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set POSTGRES_PASSWORD in .env}
    shm_size: 256mb
    volumes: [database:/var/lib/postgresql/data]
    healthcheck:
      # Over TCP, which stays closed while the image first sets the database up.
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, incidents]
      interval: 5s
      retries: 20

  weather:
    <<: *weather
    command: [serve, --env, production, --hostname, 0.0.0.0, --port, '8080']

  weather-forecast:
    <<: *weather
    command: >-
      sync dwd_icon,dwd_icon_eu temperature_2m,weather_code,wind_u_component_10m,wind_v_component_10m
      --past-days 7 --repeat-interval 10

  weather-archive:
    <<: *weather
    # The archive derives its weather code from cloud, rain and snow.
    command: >-
      sync copernicus_era5
      temperature_2m,cloud_cover,precipitation,snowfall_water_equivalent,wind_u_component_10m,wind_v_component_10m
      --past-days 90 --repeat-interval 720

  addresses:
    <<: *service
    image: mediagis/nominatim:5.3
    profiles: [addresses]
    environment:
      PBF_URL: ${MAP_URL:-https://download.geofabrik.de/europe/netherlands-latest.osm.pbf}
      IMPORT_STYLE: address
      REVERSE_ONLY: 'true'
      FREEZE: 'true'
    shm_size: 1gb
    volumes: [addresses:/var/lib/postgresql/16/main]

configs:
  # Caddy gets and renews the certificate itself. It keeps no access log, but its errors would quote the address.
  caddyfile:
    content: |
      {
        log {
          format filter {
            request delete
          }
        }
      }

      ${DOMAIN:?set DOMAIN in .env} {
        reverse_proxy server:8080
      }

volumes:
  certificates:
  media:
  database:
  weather:
  addresses:
