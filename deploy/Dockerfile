# Built from the repository root; compose.yaml selects the targets.

FROM python:3.11-slim AS server
ENV PYTHONUNBUFFERED=1 API_HOST=0.0.0.0
WORKDIR /server
COPY server/requirements.lock .
RUN pip install --no-cache-dir --no-deps -r requirements.lock \
    && useradd --create-home kroplik
COPY server/alembic.ini .
COPY server/migrations migrations
COPY server/kroplik kroplik
USER kroplik
ENTRYPOINT ["python", "-m", "kroplik"]
CMD ["serve"]

FROM node:22-slim AS web-build
ENV EXPO_NO_TELEMETRY=1 EXPO_PUBLIC_API_URL=/api
WORKDIR /app
COPY . .
RUN npm ci && npm run build:web

FROM nginx:stable AS web
ENV KROPLIK_API_ADDRESS=api:8000 \
    KROPLIK_HTTP_LISTEN=80 \
    KROPLIK_HTTPS_LISTEN=443 \
    KROPLIK_TLS_DIRECTORY=/etc/kroplik/tls \
    KROPLIK_WEB_ROOT=/srv/kroplik \
    KROPLIK_ACCESS_LOG=/dev/stdout
COPY deploy/nginx.conf.template /etc/nginx/templates/default.conf.template
COPY --from=web-build /app/dist /srv/kroplik
